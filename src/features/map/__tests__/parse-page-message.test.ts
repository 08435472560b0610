import { parsePageMessage } from '../domain/parse-page-message';

test('a pin press keeps its pinId', () => {
  expect(parsePageMessage('{"type":"pinPress","pinId":"a"}')).toEqual({
    type: 'pinPress',
    pinId: 'a',
  });
});

test.each([
  ['invalid JSON', '{'],
  ['null', 'null'],
  ['an unknown type', '{"type":"navigate"}'],
  ['a pin press without a pinId', '{"type":"pinPress"}'],
  ['a numeric pinId', '{"type":"pinPress","pinId":1}'],
])('%s is rejected', (_, text) => {
  expect(parsePageMessage(text)).toBeUndefined();
});
