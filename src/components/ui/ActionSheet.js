import { DividedList } from './DividedList';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu. `actions` is a list of `{ icon, tone, label, description, onPress }` or false. */
export function ActionSheet({ title, subtitle, actions, onClose }) {
  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <DividedList>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            tone={action.tone}
            title={action.label}
            titleColor={action.tone === 'error' ? 'error' : 'text'}
            subtitle={action.description}
            onPress={() => selectAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
