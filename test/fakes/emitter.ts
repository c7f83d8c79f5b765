/** A native object's events, which reach JavaScript after the call that caused them. */
export class Emitter {
  listeners = new Set();

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event) {
    setTimeout(() => this.listeners.forEach((listener) => listener(event)), 1);
  }
}
