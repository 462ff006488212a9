export const FeedTab = () => null;
