import { createTextEvent, FINISH } from './support/fakeProvider';
import { launchChat, sendText } from './support/launchEngine';

async function shareMarkdown(question: string, answer: string): Promise<string> {
  const { engine, chatId } = await launchChat();
  engine.provider.queueReply(createTextEvent(answer), FINISH);
  await sendText(engine, chatId, question);
  await engine.conversations.shareConversation(chatId, 'markdown');
  return new TextDecoder().decode(engine.adapters.sharing.sharedFiles[0]?.bytes);
}

test('writes Markdown with the title and the authors, without reasoning', async () => {
  expect(await shareMarkdown('2*2?', '<think>Easy</think>4')).toBe(
    '# 2\\*2?\n\n## You\n\n2*2?\n\n## Tool model\n\n4\n',
  );
});

test('closes a code block that is unclosed in a message', async () => {
  expect(await shareMarkdown('Code', '```js\nlet a')).toMatch(/let a\n```\n$/);
});
