drop table forecasts, forecast_locations, packing_items, packing_lists;
