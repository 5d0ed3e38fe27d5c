import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { selectPractice } from '../store/practiceSelectors';
import { selectIsOffline } from '../store/syncSelectors';
import { useOnlineApi } from './useOnlineApi';
import { useSelector } from './useSync';

const PAGE_OPTIONS = { timestampField: 'at', direction: 'desc', pageSize: 40 };
const INITIAL_STATE = {
  entries: [],
  nextPageToken: null,
  isLoading: true,
  error: null,
};

function buildQuerySpec(fieldValues) {
  return {
    collectionName: 'audit',
    filters: Object.entries(fieldValues)
      .filter(([, value]) => value !== null)
      .map(([fieldName, value]) => [fieldName, '==', value]),
  };
}

/**
 * Loads the audit log, newest first. `memberId` and `patientId` are filters or null. After a
 * failure, `loadNextPage` repeats the failed request.
 */
export function useAuditEntries({ memberId, patientId }) {
  const { getPage } = useOnlineApi();
  const practiceId = useSelector(selectPractice).id;
  const isOffline = useSelector(selectIsOffline);
  const [state, setState] = useState(INITIAL_STATE);
  // A response to an earlier filter can arrive after the current one.
  const latestRequestIdRef = useRef(0);

  const loadPageAfter = useCallback(
    async ({ entries, nextPageToken }) => {
      const requestId = ++latestRequestIdRef.current;
      function finishRequest(changes) {
        if (requestId === latestRequestIdRef.current) {
          setState(current => ({ ...current, ...changes, isLoading: false }));
        }
      }

      setState({ entries, nextPageToken, isLoading: true, error: null });
      try {
        const page = await getPage(
          buildQuerySpec({ practiceId, memberId, patientId }),
          {
            ...PAGE_OPTIONS,
            pageToken: nextPageToken,
          },
        );
        finishRequest({
          entries: [...entries, ...page.documents],
          nextPageToken: page.nextPageToken,
        });
      } catch (error) {
        finishRequest({ error });
      }
    },
    [getPage, practiceId, memberId, patientId],
  );

  useEffect(() => {
    loadPageAfter(INITIAL_STATE);
  }, [loadPageAfter]);

  const retryFailedRequest = useEffectEvent(
    () => state.error && loadPageAfter(state),
  );
  useEffect(() => {
    if (!isOffline) {
      retryFailedRequest();
    }
  }, [isOffline]);

  return {
    ...state,
    reload: () => loadPageAfter(INITIAL_STATE),
    loadNextPage: () => loadPageAfter(state),
  };
}
