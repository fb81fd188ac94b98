/** A subscription as the store sees it now. */
export interface Purchase {
  /** The same for every renewal: Apple's original transaction id, Google's purchase token. */
  subscriptionId: string
  /** The end of what is paid for. After a refund, the time of the refund. */
  endsAt: Date
  renews: boolean
}

/** Asks the store. Null means that it does not know the receipt; an outage is thrown. */
export type CheckReceipt = (receipt: string) => Promise<Purchase | null>

/** For a server that no store is bound to. */
export const confirmNoReceipt: CheckReceipt = async () => null
