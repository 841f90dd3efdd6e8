/** Defined by test/jest/environment.js. */
declare const setProcessTimeZone: (name: string) => void;

/** Sets the local time zone, by IANA name, until the current test ends. */
export function setTimeZone(name: string): void {
  setProcessTimeZone(name);
}
