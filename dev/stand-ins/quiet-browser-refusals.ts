const REFUSALS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

// In a browser expo-audio drops the promise of play(), which rejects on a quick pause or a failed
// source. The player hears of both through its status. Runs before the error overlay subscribes.
if (typeof document !== 'undefined') {
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && REFUSALS.includes(event.reason.name)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  });
}
