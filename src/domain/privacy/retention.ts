/** The age at which the server deletes each kind of record. The staff notice quotes these values. */
export const RETENTION_DAYS = {
  locationPings: 90,
  latestPositions: 7,
  notifications: 30,
  /**
   * A receipt stops a phone from applying an action again. Availability can be entered a year
   * ahead, so this period outlasts every action that the rules would accept a second time.
   * A rejected receipt is the only copy of what the carer recorded, and never expires.
   */
  acceptedReceipts: 400,
};
