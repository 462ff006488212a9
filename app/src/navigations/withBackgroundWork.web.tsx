import type { ComponentType } from 'react';

/** A closed page runs nothing, so sign-in need not load the code for it. */
export const withBackgroundWork = (App: ComponentType) => App;
