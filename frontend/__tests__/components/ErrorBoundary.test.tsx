import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { renameDesign } from '@/domain/design/designProperties';
import { useDesignSession } from '@/hooks/useDesignSession';
import { addDesign } from '@/stores/designsStore';
import { applyEdit, useEditorStore } from '@/stores/editorStore';

import { createSmallDesign } from '../../../dev/fixtures/smallDesign';
import { setUpApp } from '../support/appHarness';
import { renderWithProviders } from '../support/renderWithProviders';

const app = setUpApp();
let designId;
let renderError;
let reports;

function FailingEditor() {
  useDesignSession(designId);
  const name = useEditorStore((state) => state.design?.name);
  if (renderError) throw renderError;
  return <Text>{name}</Text>;
}

// The render that follows an edit throws.
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { recordError, setDesignId } = app.services.crashReporter;
  recordError.mockImplementation(({ message }) => reports.push({ message, designId: setDesignId.mock.lastCall[0] }));
  const design = createSmallDesign('Villa');
  [designId, renderError, reports] = [design.id, null, []];
  await app.signIn();
  await addDesign(design);
  renderWithProviders(
    <ErrorBoundary>
      <FailingEditor />
    </ErrorBoundary>,
  );
  await screen.findByText('Villa');

  renderError = new Error('Render failed');
  await act(async () => applyEdit((openedDesign) => renameDesign(openedDesign, 'Edited')));
});

test('a render error is reported with the id of the open design', () => {
  expect(reports).toEqual([{ message: 'Render failed', designId }]);
});

test('the way back finds the design with its last edit', async () => {
  renderError = null;
  fireEvent.press(screen.getByRole('button', { name: 'Back to my designs' }));

  expect(await screen.findByText('Edited')).toBeOnTheScreen();
});
