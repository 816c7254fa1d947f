import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** For a form that creates something: sent again after a lost reply, it makes no second one. */
export const useClientId = (): string => useState(() => nanoid())[0];
