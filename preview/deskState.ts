/** What the demo's server tells the page beside the phones. */
export type DeskState = {
  backofficeUrl: string;
  codes: {email: string; code: string}[];
};
