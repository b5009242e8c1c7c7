create index ticket_counter_journey_index on ticket (counter_id, journey_date) where status <> 'held';
