import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from '@/store/rootReducer';
import { signedOut } from '@/store/session';

/** What has been typed and not sent, by chat. Like the outbox, it outlasts an expired session. */
interface Drafts {
  userId: string | null;
  texts: Record<string, string>;
}

const initialState: Drafts = { userId: null, texts: {} };

const draftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    draftsOpened: (state, { payload: userId }: PayloadAction<string>) =>
      state.userId === userId ? state : { userId, texts: {} },
    draftChanged({ texts }, { payload }: PayloadAction<{ channelId: string; text: string }>) {
      if (payload.text) texts[payload.channelId] = payload.text;
      else delete texts[payload.channelId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload: reason }) =>
      reason === 'expired' ? state : initialState,
    ),
});

export const { draftsOpened, draftChanged } = draftsSlice.actions;
export const selectDrafts = addSlice(draftsSlice, { version: 1 });
