import { createContext } from 'react';

/** True while the SOS overlay must be on top. A native Modal would be drawn above it. */
export const ModalSuppressionContext = createContext(false);
