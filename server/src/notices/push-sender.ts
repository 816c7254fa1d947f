export interface Push {
  title: string;
  body: string;
  channelId?: string;
}

export interface PushSender {
  send(userId: string, push: Push): Promise<void>;
  registerToken(userId: string, token: string): Promise<void>;
}
