export const MAX_DOCUMENT_BYTES = 20_000_000;
/** The most that the entries of a docx, xlsx or pptx archive may add up to. */
export const MAX_EXPANDED_BYTES = 100_000_000;
/** Vision models scale larger images down to about this size. */
export const MAX_IMAGE_DIMENSION_PIXELS = 1568;
