export async function loadSampleChat() {}
