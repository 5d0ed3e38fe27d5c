import { useSelector } from '../../hooks/useSync';
import { selectKeyFigures } from '../../store/dashboardSelectors';
import { ContentArea } from '../layout';
import { NoPatientsMessage } from '../patients/NoPatientsMessage';
import { FreeSlotsCard } from '../planning/FreeSlotsCard';
import { ReviewBanner } from '../sync/ReviewBanner';
import { KeyFigureGrid } from './KeyFigureGrid';
import { NextPatients } from './NextPatients';
import { TodayCard } from './TodayCard';

export function DashboardContent({ locationId }) {
  const figures = useSelector(selectKeyFigures, locationId);
  const hasPatients = figures.patientCount > 0;
  return (
    <ContentArea>
      <ReviewBanner />
      {hasPatients ? (
        <TodayCard locationId={locationId} />
      ) : (
        <NoPatientsMessage />
      )}
      <KeyFigureGrid figures={figures} />
      {hasPatients && <FreeSlotsCard locationId={locationId} />}
      {figures.waitingCount > 0 && <NextPatients locationId={locationId} />}
    </ContentArea>
  );
}
