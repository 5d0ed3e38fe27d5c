import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { ScrollArea, TextField } from '../../src/components/ui';

const FIELD_TOP = 300;
const FIELD_HEIGHT = 80;

function setViewportHeight(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

// The Jest preset mocks the native methods measureLayout and scrollTo.
beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 320, FIELD_HEIGHT),
  );
  render(
    <ScrollArea>
      <TextField label="Notes" />
    </ScrollArea>,
  );
  setViewportHeight(600);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
});

test('a focused field that the keyboard would cover scrolls into view', () => {
  setViewportHeight(200);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 192 }]]);
});

test('a focused field that stays visible does not scroll', () => {
  setViewportHeight(400);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
