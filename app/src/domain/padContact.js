const PALM_CONTACT_SPREAD_MS = 120;

/** Returns false for a contact that lands just after another one that is still down, because both belong to one palm. */
export const isNewPress = ({ isOverlapping, sincePreviousContactMs }) => !isOverlapping || sincePreviousContactMs > PALM_CONTACT_SPREAD_MS;
