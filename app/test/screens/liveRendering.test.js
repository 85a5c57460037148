import * as TouchableModule from '../../src/components/common/Touchable';
import * as PromptCardModule from '../../src/components/live/PromptCard';
import { launchSession, tapPad, touchPad } from '../support/liveScreen';

it.each([
  ['the step card', PromptCardModule],
  ['any control', TouchableModule],
])('does not re-render %s for a compression', async (_description, componentModule) => {
  const renderSpy = jest.spyOn(componentModule, 'default');
  await launchSession();
  await touchPad();
  const initialRenderCount = renderSpy.mock.calls.length;

  await tapPad({ tapCount: 10 });

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
});
