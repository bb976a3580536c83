export const notices = [];
export const paragraphs = [];
