import type { NavigatorScreenParams } from '@react-navigation/native';

export type ChatParams = { conversationId: string; messageId?: string };

export type TabParamList = {
  /** The parameters select the conversation of the split view. */
  Chats: Partial<ChatParams> | undefined;
  Files: undefined;
  /** `section` is scrolled into view. */
  Models: { section?: 'ollama' } | undefined;
  Plan: undefined;
  Settings: undefined;
};

export type RootParamList = {
  SignIn: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Chat: ChatParams;
  Voice: { conversationId: string };
  Artifact: { artifactId: string };
  Presets: undefined;
  Account: undefined;
  OpenRouterKey: undefined;
  VoiceSettings: undefined;
  Devices: undefined;
  SmsBridge: undefined;
  Privacy: undefined;
};

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
