import { Column } from './Column';
import { Text } from './Text';

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children, ...viewProps }) {
  return (
    <Column gap="sm" {...viewProps}>
      {Boolean(label) && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <Column gap="xs">
        {children}
        {Boolean(error) && (
          <Text variant="caption" color="error" role="alert">
            {error}
          </Text>
        )}
        {!error && Boolean(hint) && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </Column>
    </Column>
  );
}
