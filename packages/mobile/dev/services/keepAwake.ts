// Keep-awake stand-in: reports the request to the panel.
import type { KeepAwakeService } from '../../src/services/types';
import { simulatorStore } from '../simulatorStore';

export const keepAwake: KeepAwakeService = {
  activate: () => simulatorStore.setState({ isKeptAwake: true }),
  deactivate: () => simulatorStore.setState({ isKeptAwake: false }),
};
