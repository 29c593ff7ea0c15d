// One pass through every screen, dialog, empty state and error, shared by the offline check, the
// accessibility check and the screenshots. It calls `visit` at each of them.
import { tourRestore, tourSettings } from './data';
import { tourDates } from './dates';
import { tourFirstRun } from './firstRun';
import { tourNotebook, tourNotes, tourQuestions } from './notes';

/** Never reloads the page. */
export async function tourScreens(app, visit) {
  for (const tour of [
    tourFirstRun,
    tourRestore,
    tourNotebook,
    tourNotes,
    tourQuestions,
    tourDates,
    tourSettings,
  ]) {
    await tour(app, visit);
  }
}
