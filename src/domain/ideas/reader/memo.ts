import type { Note } from '../../records';

/** A note is never changed in place, so its reading holds for as long as the object lives. */
export function perNote<Reading extends object | null>(
  read: (note: Note) => Reading,
): (note: Note) => Reading {
  const readings = new WeakMap<Note, Reading>();
  return (note) => {
    let reading = readings.get(note);
    if (reading === undefined) readings.set(note, (reading = read(note)));
    return reading;
  };
}
