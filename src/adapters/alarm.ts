/** The siren. Neither method throws, and a repeated call changes nothing. */
export interface AlarmAdapter {
  /** Loops the siren at full volume, in silent mode too, until `stopAlarm`. */
  startAlarm(): void;
  /** Also restores the volume that the phone had. */
  stopAlarm(): void;
}
