// Behaviour of the whole app that a browser cannot show: Android's back button,
// failing storage and the cost of rendering.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { encodeValue } from '@gapwise/shared/session/storedFormat';
import App from '../../App';
import * as AppTextModule from '../../src/components/AppText';
import { DISCLAIMER_VERSION } from '../../src/config/disclaimer';
import { flushPromises } from '../support/manualClock';
import { createMemoryStorage } from '../support/memoryStorage';
import { createCenteredCar } from '../support/scriptedDetector';
import { createTestDevice } from '../support/testDevice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

const textRenderSpy = jest.spyOn(AppTextModule, 'default');
const backHandlerSpy = jest.spyOn(BackHandler, 'addEventListener');

async function launchApp(settings = {}) {
  const acceptedSettings = {
    disclaimerAcceptedAt: '2027-01-01T09:00:00.000Z',
    disclaimerVersion: DISCLAIMER_VERSION,
    ...settings,
  };
  const storage = createMemoryStorage([
    ['settings', encodeValue(acceptedSettings)],
  ]);
  const device = createTestDevice(storage);
  const Camera = jest.fn(device.services.Camera);
  render(<App services={{ ...device.services, Camera }} />);
  await act(flushPromises);
  return { ...device, storage, Camera };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(flushPromises);
}

function pressHardwareBack() {
  const [, listener] = backHandlerSpy.mock.lastCall;
  return act(async () => listener());
}

async function launchIntoDrive(settings = {}) {
  const app = await launchApp(settings);
  await pressButton('Start drive');
  await pressButton('Skip');
  await act(() => app.clock.advance(31_000));
  return app;
}

async function launchIntoSummary() {
  const app = await launchIntoDrive();
  await pressButton('End');
  await pressButton('End drive');
  return app;
}

test('the safety notice returns when its version has changed', async () => {
  await launchApp({ disclaimerVersion: DISCLAIMER_VERSION - 1 });
  expect(screen.getByText('I understand')).toBeOnTheScreen();
});

test('the back button asks before it ends a drive', async () => {
  const app = await launchIntoDrive();
  await pressHardwareBack();

  expect(screen.getByText('End this drive?')).toBeOnTheScreen();
  expect(app.record.isKeptAwake).toBe(true);
});

test('the back button asks before it drops an unsaved summary', async () => {
  await launchIntoSummary();
  await pressHardwareBack();

  expect(screen.getByText('Discard this drive?')).toBeOnTheScreen();
});

test('ending a drive unmounts the camera', async () => {
  const app = await launchIntoSummary();
  expect(screen.UNSAFE_queryByType(app.Camera)).toBeNull();
});

test.each([
  ['auto', 'portrait_up'],
  ['top-left', 'landscape_right'],
])(
  'the mount %s locks Live Drive to %s',
  async (phoneMount, screenOrientation) => {
    await launchIntoDrive({ phoneMount });
    expect(screen.UNSAFE_queryAllByProps({ screenOrientation })).not.toEqual(
      []
    );
  }
);

test('a failed save shows an error, and Retry saves the drive with its note', async () => {
  const { storage } = await launchIntoSummary();
  storage.faults.isWriteFailing = () => true;
  fireEvent.changeText(screen.getByLabelText('Note'), 'Hill starts');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressButton('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

  storage.faults.isWriteFailing = undefined;
  await pressButton('Retry');

  expect(await screen.findByText('1 saved session')).toBeOnTheScreen();
  expect([...storage.values.values()].join()).toContain('Hill starts');
});

test('a failed settings write shows an error until Retry succeeds', async () => {
  const { storage } = await launchApp();
  await pressButton(/^Settings/);
  storage.faults.isWriteFailing = index => index === 0;

  await pressButton('Decrease volume');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await pressButton('Retry');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('a volume change without a drag is stored', async () => {
  const { storage } = await launchApp();
  await pressButton(/^Settings/);

  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 45);
  await act(flushPromises);

  expect(storage.values.get('settings')).toContain('"volume":45');
});

test('an inference that only moves a box re-renders no text and not the camera', async () => {
  const app = await launchIntoDrive();
  textRenderSpy.mockClear();
  app.Camera.mockClear();

  app.script.detections = [createCenteredCar(0.1)];
  await act(() => app.clock.advance(100));

  expect(screen.getByLabelText('Car, green')).toBeOnTheScreen();
  expect(textRenderSpy).not.toHaveBeenCalled();
  expect(app.Camera).not.toHaveBeenCalled();
});
