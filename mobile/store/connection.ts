import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { isServerReachable } from '@/api/health';

/** Online means that the server answers, whatever the device says of its network. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { selectOnline: (state) => state.online },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;

export const checkConnection =
  () =>
  async (dispatch: Dispatch, getState: () => Parameters<typeof selectOnline>[0]): Promise<void> => {
    const { connection } = getState();
    const reachable = await isServerReachable();
    // A slow probe must not overrule what has been learnt since it left.
    if (getState().connection === connection) dispatch(connectionChanged(reachable));
  };
