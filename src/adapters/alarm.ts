export type AlarmAdapter = object;
