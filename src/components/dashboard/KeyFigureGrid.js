import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { STATE_APPEARANCES } from '../patients/stateAppearance';
import { IconTile, ProgressRing, Row } from '../ui';
import { KeyFigureCard } from './KeyFigureCard';

export function KeyFigureGrid({ figures }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const { utilisation, inTreatmentCount, weeklySlots } = figures;

  function renderStateCard(state, count, caption) {
    return (
      <KeyFigureCard
        label={t(`states.${state}`)}
        value={count}
        caption={count > 0 ? caption : undefined}
        graphic={<IconTile {...STATE_APPEARANCES[state]} />}
        onPress={() => navigation.navigate('WaitingList', { tab: state })}
      />
    );
  }

  const utilisationProps =
    utilisation === null
      ? {
          value: '—',
          caption: t(isAdmin ? 'dashboard.addTherapist' : 'dashboard.noSlots'),
          captionColor: 'primary',
        }
      : {
          value: t('common.percentage', { value: utilisation }),
          caption: t('dashboard.usedSlots', {
            used: inTreatmentCount,
            count: weeklySlots,
          }),
        };

  return (
    <>
      <Row wrap gap="md" align="stretch">
        {renderStateCard(
          'waiting',
          figures.waitingCount,
          t('dashboard.urgentCount', { count: figures.urgentCount }),
        )}
        {renderStateCard(
          'place_found',
          figures.placeFoundCount,
          t('dashboard.readyToStart'),
        )}
      </Row>
      <Row wrap gap="md" align="stretch">
        {renderStateCard(
          'in_treatment',
          inTreatmentCount,
          t('dashboard.therapistCount', {
            count: figures.treatingTherapistCount,
          }),
        )}
        <KeyFigureCard
          label={t('dashboard.utilisation')}
          graphic={<ProgressRing percentage={utilisation ?? 0} />}
          onPress={() => navigation.navigate('Therapists')}
          {...utilisationProps}
        />
      </Row>
    </>
  );
}
