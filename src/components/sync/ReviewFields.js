import { useTranslation } from 'react-i18next';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { getReviewFieldNames } from '../../utils/reviewFields';
import { Column, DetailRow, Row, Text } from '../ui';
import { ValueTile } from './ValueTile';

/** Shows each changed field beside its value in `document`. A new record has no `document`. */
export function ReviewFields({ reviewItem, document }) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();

  return getReviewFieldNames(reviewItem).map(fieldName => {
    const label = t(`fields.${fieldName}`);
    const localValue = formatField(fieldName, reviewItem.fields[fieldName]);
    if (!document) {
      return <DetailRow key={fieldName} label={label} value={localValue} />;
    }
    return (
      <Column key={fieldName} gap="sm">
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <Row wrap align="stretch">
          <ValueTile
            label={t('review.serverValue')}
            value={formatField(fieldName, document[fieldName])}
          />
          <ValueTile
            isLocal
            label={t('review.localValue')}
            value={localValue}
          />
        </Row>
      </Column>
    );
  });
}
