export async function insertDemoLetters() {}
