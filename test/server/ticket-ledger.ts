export function listTicketLedgerEntries(server, ticket) {
  return server.db
    .selectFrom('ledgerEntry')
    .selectAll()
    .where('ticketId', '=', ticket.id)
    .orderBy('id')
    .execute();
}

export async function sumTicketLedger(server, ticket, type) {
  const entries = await listTicketLedgerEntries(server, ticket);
  return entries
    .filter((entry) => entry.type === type)
    .reduce((totalCents, entry) => totalCents + entry.amountCents, 0);
}
