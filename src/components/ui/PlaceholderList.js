import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { Column } from './Column';
import { PlaceholderCard } from './PlaceholderCard';

export function PlaceholderList({ count = 5, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {times(count, index => (
        <PlaceholderCard key={index} {...cardProps} />
      ))}
    </Column>
  );
}
