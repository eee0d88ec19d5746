/** The sample sellers. `sells` names the industry that each one's lots come from. */
export const DEALERS = [
  ["sample-farm", "Sample Farm Equipment", "+13085550100", "farming"],
  ["sample-prairie", "Sample Prairie Implement", "+12045550111", "farming"],
  ["sample-iron", "Sample Heavy Iron", "+19185550122", "construction"],
  ["sample-rentals", "Sample Rental Returns", "+12545550133", "construction"],
  ["sample-trucks", "Sample Truck & Trailer", "+12195550144", "trucking"],
  ["sample-fleet", "Sample Fleet Sales", "+15595550155", "trucking"],
].map(([id, name, phone, sells]) => ({
  id,
  name,
  phone,
  sells,
  messagingEnabled: id !== "sample-rentals",
}));
