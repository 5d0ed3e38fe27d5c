import { useEffect, useState } from 'react';
import { receivePushMessages } from '../notifications/receivePushMessages';
import { selectMember } from '../store/practiceSelectors';
import { useApi } from './useServices';
import { useSelector } from './useSync';

/** Returns the messages that the server has sent to the member. */
export function usePushMessages(isEnabled) {
  const api = useApi();
  const { id: memberId, practiceId, pushToken } = useSelector(selectMember);
  const isOnline = useSelector(state => state.connectionStatus === 'online');
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    if (isEnabled && isOnline) {
      return receivePushMessages(api, {
        practiceId,
        memberId,
        pushToken,
        onMessages: setMessages,
      });
    }
  }, [api, isEnabled, isOnline, memberId, practiceId, pushToken]);

  return messages;
}
