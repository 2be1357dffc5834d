/** The caller of an authenticated function. */
export interface Reader {
  uid: string;
  /** A valid IANA time zone; "UTC" when the request names none. */
  timeZone: string;
}

/** A handler result that is sent as bytes instead of JSON. */
export class BinaryResponse {
  constructor(
    readonly bytes: Buffer,
    readonly contentType: string,
    readonly headers: Record<string, string>,
  ) {}
}
