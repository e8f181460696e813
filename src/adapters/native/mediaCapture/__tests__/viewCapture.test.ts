import { captureRef } from 'react-native-view-shot';

import { captureView } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('writes a PNG to a temporary file', async () => {
  captureRef.mockResolvedValue('/tmp/signature.png');
  const view = { current: {} };

  expect(await captureView(view)).toMatchObject({ uri: '/tmp/signature.png' });
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile' });
});
