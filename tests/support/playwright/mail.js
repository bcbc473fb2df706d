/** Locates the row of a mail list whose subject contains the whole words `subjectWords`. */
export function getMailRow(page, subjectWords) {
    return page.getByRole('button', { name: new RegExp(`\\b${subjectWords}\\b`) });
}
