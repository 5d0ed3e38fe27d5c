import { getNextStates } from '@nextword/domain/patientStates';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { PatientRow } from './PatientRow';
import { SwipeAction } from './SwipeAction';

function SwipeablePatientRowView({
  patient,
  openSwipeableRef,
  onChangeState,
  ...rowProps
}) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const actions = getNextStates(patient.state).map(state => ({
    name: state,
    label: t(
      state === 'archived' ? 'stateActions.archived' : `states.${state}`,
    ),
  }));

  // FlashList recycles a row with its swipe state.
  useLayoutEffect(() => {
    swipeableRef.current.reset();
    setIsOpen(false);
  }, [patient.id]);

  function handleWillOpen() {
    if (openSwipeableRef.current !== swipeableRef.current) {
      openSwipeableRef.current?.close();
    }
    openSwipeableRef.current = swipeableRef.current;
    setIsOpen(true);
  }

  function selectState(nextState) {
    swipeableRef.current.close();
    onChangeState({ patient, nextState });
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ name, label }) => (
          <SwipeAction
            key={name}
            state={name}
            label={label}
            onPress={() => selectState(name)}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      <PatientRow
        patient={patient}
        accessibilityActions={actions}
        onAccessibilityAction={event =>
          selectState(event.nativeEvent.actionName)
        }
        {...rowProps}
      />
    </Swipeable>
  );
}

export const SwipeablePatientRow = memo(SwipeablePatientRowView);

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
});
