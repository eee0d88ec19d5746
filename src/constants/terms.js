/** The bidding terms as `[heading, text]` pairs. Append to `TERMS_VERSIONS` in forms.js whenever they change. */
export const TERMS = [
  [
    "A bid is binding",
    "When you confirm a bid, you promise to buy the lot at any price up to that amount. You can raise your max, but you can't lower it or take it back.",
  ],
  [
    "There is no buyer's fee",
    "If you win, you owe the seller the final price, in the lot's currency. Hammerday adds nothing. Taxes, duties and transport are between you and the seller.",
  ],
  [
    "When you can bid",
    "Auctions close every Wednesday at 10:00 AM US Central time. Max bids open 7 days before the close, and live bids 24 hours before it. Our server's clock decides: a bid that reaches it at or after the close is refused, and the close is never extended.",
  ],
  [
    "How a max bid works",
    "We bid for you, only as much as it takes to lead. No other bidder and no dealer can see your max. When two maximums are equal, the earlier one leads.",
  ],
  [
    "Reserves",
    "A lot may have a secret lowest price. The lot always shows whether that reserve is met. If it is not met at the close, the lot is unsold and nobody owes anything.",
  ],
  [
    "Inspect before you bid",
    "Lots are used equipment, sold as they are and where they are. The seller writes the description. Call, message or visit them first.",
  ],
  [
    "Withdrawals and voided bids",
    "A lot may be withdrawn before it is sold, which voids every bid on it. We may void a bid that is bogus or plainly mistyped, and suspend an account that does not honour its bids. We tell those affected.",
  ],
  [
    "Your details",
    "Your card is checked for validity only. It is never stored or charged. A seller you message sees your first name and last initial. When you win, you and the seller get each other's name and phone number. If you delete your account, standing bids stay binding and your personal data is anonymised within 30 days.",
  ],
];
