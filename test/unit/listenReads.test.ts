import { countListenReads } from '@/benchmark/browser/listenReads';

const CURRENT = { targetChange: { targetChangeType: 'CURRENT', targetIds: [2] } };

function createChange(name: string, updateTime = '07:00') {
  return { documentChange: { document: { name, updateTime }, targetIds: [2] } };
}

function formatFrame(message: unknown): string {
  const json = JSON.stringify([[1, [message]]]);
  return `${json.length}\n${json}`;
}

test.each([
  ['each document', [createChange('a'), createChange('b'), CURRENT], 2],
  ['an empty result once', [CURRENT, CURRENT], 1],
  ['a resent document once', [createChange('a'), CURRENT, createChange('a')], 1],
  ['an updated document again', [createChange('a'), CURRENT, createChange('a', '07:01')], 2],
  ['nothing for a keep-alive message', ['noop'], 0],
])('counts %s', (_case, messages, expectedCount) => {
  expect(countListenReads([messages.map(formatFrame).join('')])).toBe(expectedCount);
});
