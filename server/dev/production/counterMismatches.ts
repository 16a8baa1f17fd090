/** Selects each seller whose stored counters differ from the counts of their events. */
export const COUNTER_MISMATCH_QUERY = `
  with totals as (
    select seller_id,
      count(*) filter (where type = 'registered') as registered_count,
      count(*) filter (where type = 'collection_confirmed') as delivered_count,
      count(*) filter (where data ->> 'condition' = 'damaged') as damaged_count,
      count(distinct buyer_phone) filter (where type = 'collection_confirmed') as buyer_count,
      count(*) filter (where type = 'registered' and status = 'registered') as waiting_count,
      count(*) filter (where type = 'pickup_confirmed' and status = 'in_transit') as transit_count
    from events join parcels on parcels.id = parcel_id
    group by seller_id
  )
  select sellers.id from sellers join totals on seller_id = sellers.id
  where (registered_count, delivered_count, damaged_count, buyer_count,
         waiting_count, transit_count, delivered_count)
     <> (lifetime_parcels, confirmed_deliveries, damaged_deliveries, distinct_buyers,
         (status_counts -> 'registered')::int, (status_counts -> 'in_transit')::int,
         (status_counts -> 'delivered')::int)`;
