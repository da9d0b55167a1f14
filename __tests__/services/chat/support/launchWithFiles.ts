import { createCallEvent, FINISH } from './fakeProvider';
import { attachImage, launchChat, sendText, type Engine } from './launchEngine';
import { VISION_MODEL } from './testModels';

/** Launches with one turn: the message "Zanzibar" with an image, and a reply with a CSV file. */
export async function launchWithFiles(): Promise<{ engine: Engine; chatId: string }> {
  const { engine, chatId } = await launchChat(VISION_MODEL);
  engine.provider.queueReply(createCallEvent(), FINISH);
  await sendText(engine, chatId, 'Zanzibar', [await attachImage(engine)]);
  return { engine, chatId };
}
