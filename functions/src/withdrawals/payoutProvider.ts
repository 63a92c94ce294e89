export interface PayoutProvider {}
