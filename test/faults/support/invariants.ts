const OWNED_LEGS_SQL = `
  select ticket.id as ticket_id, ticket.status, ticket.trip_id, seat_number, leg_index
  from ticket
  join trip_stop from_stop on (from_stop.trip_id, from_stop.stop_id) = (ticket.trip_id, ticket.from_stop_id)
  join trip_stop to_stop on (to_stop.trip_id, to_stop.stop_id) = (ticket.trip_id, ticket.to_stop_id)
  cross join unnest(ticket.seat_numbers) as seat_number
  cross join generate_series(from_stop.stop_index, to_stop.stop_index - 1) as leg_index
  where ticket.company_id = $1 and (ticket.status = 'sold' or ticket.expires_at > $2)`;

const VIOLATIONS_SQL = `
  with owned_leg as (${OWNED_LEGS_SQL}),
  occupied_leg as (
    select ticket_id, status, trip_id, seat_number, leg_index
    from seat_inventory join trip on trip.id = trip_id
    where company_id = $1 and (status = 'sold' or expires_at > $2)
  ),
  received_payment as (select * from payment where company_id = $1 and status in ('paid', 'refunded'))

  select format('Leg %s of seat %s has %s owners', leg_index, seat_number, count(*)) as message
  from owned_leg group by trip_id, seat_number, leg_index having count(*) > 1

  union all
  select format('Ticket (%s) and seat_inventory disagree on seat %s', ticket_id, seat_number)
  from ((table owned_leg except table occupied_leg) union (table occupied_leg except table owned_leg)) as leg

  union all
  select format('Sold ticket (%s) is not fully paid', id)
  from ticket
  where company_id = $1 and status = 'sold' and seat_fare_cents * cardinality(seat_numbers) >
    (select coalesce(sum(amount_cents), 0) from received_payment
     where ticket_id = any(ticket.replaced_ticket_ids || ticket.id) and not is_overpayment) -
    (select coalesce(sum(amount_cents + fee_cents), 0) from refund
     where ticket_id = any(ticket.replaced_ticket_ids || ticket.id) and kind <> 'overpayment')

  union all
  select format('The ledger (%s) differs from payments (%s) minus refunds (%s)', ledger.cents, paid.cents, refunded.cents)
  from
    (select coalesce(sum(amount_cents), 0) as cents from ledger_entry
     where company_id = $1 and type in ('sale', 'refund', 'overpayment')) as ledger,
    (select coalesce(sum(amount_cents), 0) as cents from received_payment) as paid,
    (select coalesce(sum(amount_cents), 0) as cents from refund where company_id = $1 and status = 'paid') as refunded
  where ledger.cents <> paid.cents - refunded.cents

  union all
  select format('Transfer entries sum to %s', sum(amount_cents))
  from ledger_entry where company_id = $1 and type = 'transfer' having sum(amount_cents) <> 0`;

/** Returns one message for each violation of the seat and money invariants in the company's rows. */
export async function listInvariantViolations({ pool, clock }, company) {
  const { rows } = await pool.query(VIOLATIONS_SQL, [company.id, clock.now()]);
  return rows.map((row) => row.message);
}
