import { hasGuardedArea, subscribeToTapGuard } from '@/utils/tapGuard';

/**
 * A script clicks faster than a finger taps, so the app would ignore some of its clicks as double taps. Playwright
 * waits while an ancestor is `aria-disabled`. The attribute blocks no event, so a real double tap still reaches the app.
 */
export const exposeTapGuard = (): void => {
  subscribeToTapGuard(() => {
    document.body.ariaDisabled = hasGuardedArea() ? 'true' : null;
  });
};
