// Makes the browser behave like a phone where React Native for Web does not.

const MAX_CLICK_TRAVEL = 10;

/** A mouse, unlike a finger, also clicks the row that it has swiped. */
function suppressClickAfterDrag(): void {
  let pressX = 0;
  addEventListener('pointerdown', (event) => (pressX = event.clientX), true);
  addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientX - pressX) > MAX_CLICK_TRAVEL)
        event.stopPropagation();
    },
    true,
  );
}

/** React Native for Web ignores `submitBehavior="submit"`, and blurs every field on Enter. */
function keepFocusOnSubmit(): void {
  addEventListener(
    'keydown',
    ({ key, target }) => {
      if (
        key !== 'Enter' ||
        !(target instanceof HTMLInputElement) ||
        target.enterKeyHint !== 'done'
      )
        return;
      // Shadows the prototype's method for one call.
      target.blur = () => void Reflect.deleteProperty(target, 'blur');
    },
    true,
  );
}

/** React Navigation would name the page after the current route. */
function keepPageTitle(): void {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });
}

export function emulatePhoneBehavior(): void {
  suppressClickAfterDrag();
  keepFocusOnSubmit();
  keepPageTitle();
}
