/** Reports carry no user identifier, location or token. */
export interface CrashReportService {
  recordError(error: Error): void;
}
