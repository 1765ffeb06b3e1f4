-- name: GetPackingList :one
select * from packing_lists where id = $1 and owner_user_id = $2;

-- name: CountPackingLists :one
select count(*) from packing_lists where owner_user_id = $1;

-- name: InsertPackingList :exec
-- event_id becomes null unless it names an event in one of the owner's circles.
insert into packing_lists (id, owner_user_id, title, is_template, forecast, created_at, event_id)
values (@id, @owner_user_id, @title, @is_template, @forecast, @created_at, (
    select events.id from events join members on members.circle_id = events.circle_id
    where events.id = sqlc.narg(event_id)::uuid and members.user_id = @owner_user_id
));

-- name: RenamePackingList :exec
update packing_lists set title = $2 where id = $1;

-- name: DeletePackingList :exec
delete from packing_lists where id = $1;

-- name: GetPackingItem :one
select * from packing_items where id = $1 and owner_user_id = $2;

-- name: CountPackingItems :one
select count(*) from packing_items where list_id = $1;

-- name: AppendPackingItems :exec
insert into packing_items (id, owner_user_id, list_id, text, reason, position)
select item.id, @owner_user_id::uuid, @list_id::uuid, item.text, nullif(item.reason, ''),
    item.ordinal + (select coalesce(max(position), -1) from packing_items where list_id = @list_id::uuid)
from (
    select unnest(@ids::uuid[]) as id, unnest(@texts::text[]) as text, unnest(@reasons::text[]) as reason,
        generate_subscripts(@ids::uuid[], 1) as ordinal
) as item;

-- name: UpdatePackingItem :exec
update packing_items set text = $2, checked = $3 where id = $1;

-- name: ReorderPackingItems :exec
-- Items that item_ids omits follow in their old order. Only rows that move are written.
update packing_items set position = ordered.new_position
from (
    select item.id, row_number() over (order by array_position(@item_ids::uuid[], item.id), item.position) - 1 as new_position
    from packing_items as item where item.list_id = @list_id
) as ordered
where packing_items.id = ordered.id and packing_items.position <> ordered.new_position;

-- name: UncheckPackingItems :exec
update packing_items set checked = false where list_id = $1 and checked;

-- name: DeletePackingItem :exec
delete from packing_items where id = $1;
