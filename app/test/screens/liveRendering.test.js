import * as IllustrationModule from '../../src/components/common/Illustration';
import * as TouchableModule from '../../src/components/common/Touchable';
import * as PromptCardModule from '../../src/components/live/PromptCard';
import { advanceTime } from '../support/app';
import { launchSession, tapPad } from '../support/liveScreen';

it.each([
  ['the step card', PromptCardModule],
  ['the picture', IllustrationModule],
  ['any control', TouchableModule],
])('does not re-render %s for a compression', async (_description, componentModule) => {
  const renderSpy = jest.spyOn(componentModule, 'default');
  await launchSession();
  await tapPad({ tapCount: 3 });
  const initialRenderCount = renderSpy.mock.calls.length;

  await tapPad({ tapCount: 10 });

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
});

it('does not re-render the picture during a paced minute', async () => {
  const renderSpy = jest.spyOn(IllustrationModule, 'default');
  await launchSession();
  await advanceTime(15000);
  const initialRenderCount = renderSpy.mock.calls.length;

  await advanceTime(60000);

  expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
});
