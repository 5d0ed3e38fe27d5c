import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../ui';
import { describeDistribution, formatShare } from './shareText';

export function ArchiveReasonChart({ distribution, total }) {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="img"
      aria-label={describeDistribution(t, distribution, 'archiveReasons')}
      gap="md"
    >
      {distribution.map(share => (
        <Column key={share.value} gap="xs">
          <Row>
            <Column fill>
              <Text>{t(`archiveReasons.${share.value}`)}</Text>
            </Column>
            <Text>{formatShare(t, share)}</Text>
          </Row>
          <ProgressBar
            total={total}
            segments={[{ value: share.count, color: 'primary' }]}
          />
        </Column>
      ))}
    </Column>
  );
}
