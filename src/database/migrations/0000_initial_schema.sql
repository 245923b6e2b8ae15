CREATE TABLE `closed_months` (
	`month` text PRIMARY KEY NOT NULL,
	`closed_at` text NOT NULL,
	`input` text NOT NULL,
	`opening` text NOT NULL,
	`result` text NOT NULL,
	CONSTRAINT "closed_months_month" CHECK(month || '-01' is date(month || '-01')),
	CONSTRAINT "closed_months_input" CHECK(json_valid(input)),
	CONSTRAINT "closed_months_opening" CHECK(json_valid(opening)),
	CONSTRAINT "closed_months_result" CHECK(json_valid(result))
);
--> statement-breakpoint
CREATE TABLE `days` (
	`date` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`ot_hours` real NOT NULL,
	`ot_type` text,
	`note` text,
	CONSTRAINT "days_date" CHECK(date is date(date)),
	CONSTRAINT "days_status" CHECK(status in ('worked', 'leave', 'sick', 'missing')),
	CONSTRAINT "days_ot_hours" CHECK(ot_hours between 0 and 24),
	CONSTRAINT "days_ot_type" CHECK(ot_type in ('weekday', 'rest', 'holiday')),
	CONSTRAINT "days_overtime" CHECK((ot_hours = 0) = (ot_type is null) and (status = 'worked' or ot_hours = 0))
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` integer PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`label` text,
	`amount` integer NOT NULL,
	`amount_type` text NOT NULL,
	`taxable` integer NOT NULL,
	`is_daily_rate` integer NOT NULL,
	`has_meal_exemption` integer NOT NULL,
	`day_count` integer,
	CONSTRAINT "items_month" CHECK(month || '-01' is date(month || '-01')),
	CONSTRAINT "items_category" CHECK((kind = 'earning' and category in ('meal', 'transport', 'premium', 'bonus', 'other')) or (kind = 'deduction' and category in ('advance', 'garnishment', 'pension', 'unionDues', 'other'))),
	CONSTRAINT "items_amount" CHECK(amount between 0 and 1000000000),
	CONSTRAINT "items_amount_type" CHECK(amount_type in ('gross', 'net')),
	CONSTRAINT "items_day_count" CHECK(day_count between 0 and 31)
);
--> statement-breakpoint
CREATE TABLE `label_mappings` (
	`normalized_label` text PRIMARY KEY NOT NULL,
	`line_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `opening_tax_bases` (
	`month` text PRIMARY KEY NOT NULL,
	`amount` integer NOT NULL,
	CONSTRAINT "opening_tax_bases_month" CHECK(month || '-01' is date(month || '-01')),
	CONSTRAINT "opening_tax_bases_amount" CHECK(amount between 0 and 1000000000)
);
--> statement-breakpoint
CREATE TABLE `payslip_comparisons` (
	`id` integer PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`source` text NOT NULL,
	`lines` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "payslip_comparisons_month" CHECK(month || '-01' is date(month || '-01')),
	CONSTRAINT "payslip_comparisons_source" CHECK(source in ('photo', 'pdf', 'manual')),
	CONSTRAINT "payslip_comparisons_lines" CHECK(json_valid(lines))
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`salary_type` text NOT NULL,
	`monthly_amount` integer NOT NULL,
	`employment_start` text NOT NULL,
	`birth_date` text,
	`ot_mult_weekday` real NOT NULL,
	`ot_mult_rest` real NOT NULL,
	`ot_mult_holiday` real NOT NULL,
	`standard_hours` integer NOT NULL,
	`is_retired` integer NOT NULL,
	`disability_degree` integer,
	`pension_rate` real NOT NULL,
	`holiday_pay_mode` text NOT NULL,
	`sick_pay_mode` text NOT NULL,
	`absence_day_basis` text NOT NULL,
	`net_contract_basis` text NOT NULL,
	`exemption_basis` text NOT NULL,
	`weekly_rest_day` integer NOT NULL,
	`weekly_work_day_count` integer NOT NULL,
	`carried_over_leave_day_count` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "profile_single_row" CHECK(id = 1),
	CONSTRAINT "profile_salary_type" CHECK(salary_type in ('gross', 'net')),
	CONSTRAINT "profile_monthly_amount" CHECK(monthly_amount between 0 and 1000000000),
	CONSTRAINT "profile_employment_start" CHECK(employment_start is date(employment_start)),
	CONSTRAINT "profile_birth_date" CHECK(birth_date is date(birth_date)),
	CONSTRAINT "profile_ot_mult_weekday" CHECK(ot_mult_weekday between 0 and 10),
	CONSTRAINT "profile_ot_mult_rest" CHECK(ot_mult_rest between 0 and 10),
	CONSTRAINT "profile_ot_mult_holiday" CHECK(ot_mult_holiday between 0 and 10),
	CONSTRAINT "profile_standard_hours" CHECK(standard_hours between 1 and 400),
	CONSTRAINT "profile_disability_degree" CHECK(disability_degree between 1 and 3),
	CONSTRAINT "profile_pension_rate" CHECK(pension_rate between 0 and 1),
	CONSTRAINT "profile_holiday_pay_mode" CHECK(holiday_pay_mode in ('multiplier', 'dailyWage')),
	CONSTRAINT "profile_sick_pay_mode" CHECK(sick_pay_mode in ('unpaid', 'firstTwoDaysPaid', 'paid')),
	CONSTRAINT "profile_absence_day_basis" CHECK(absence_day_basis in ('thirtyDay', 'calendar')),
	CONSTRAINT "profile_net_contract_basis" CHECK(net_contract_basis in ('gross', 'net')),
	CONSTRAINT "profile_exemption_basis" CHECK(exemption_basis in ('calendarYear', 'hireMonth')),
	CONSTRAINT "profile_weekly_rest_day" CHECK(weekly_rest_day between 0 and 6),
	CONSTRAINT "profile_weekly_work_day_count" CHECK(weekly_work_day_count between 5 and 6),
	CONSTRAINT "profile_carried_over_leave_day_count" CHECK(carried_over_leave_day_count between 0 and 999)
);
--> statement-breakpoint
CREATE TABLE `recurring_item_overrides` (
	`recurring_item_id` integer NOT NULL,
	`month` text NOT NULL,
	`is_skipped` integer NOT NULL,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`label` text,
	`amount` integer NOT NULL,
	`amount_type` text NOT NULL,
	`taxable` integer NOT NULL,
	`is_daily_rate` integer NOT NULL,
	`has_meal_exemption` integer NOT NULL,
	`day_count` integer,
	PRIMARY KEY(`recurring_item_id`, `month`),
	FOREIGN KEY (`recurring_item_id`) REFERENCES `recurring_items`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "recurring_item_overrides_month" CHECK(month || '-01' is date(month || '-01')),
	CONSTRAINT "recurring_item_overrides_category" CHECK((kind = 'earning' and category in ('meal', 'transport', 'premium', 'bonus', 'other')) or (kind = 'deduction' and category in ('advance', 'garnishment', 'pension', 'unionDues', 'other'))),
	CONSTRAINT "recurring_item_overrides_amount" CHECK(amount between 0 and 1000000000),
	CONSTRAINT "recurring_item_overrides_amount_type" CHECK(amount_type in ('gross', 'net')),
	CONSTRAINT "recurring_item_overrides_day_count" CHECK(day_count between 0 and 31)
);
--> statement-breakpoint
CREATE TABLE `recurring_items` (
	`id` integer PRIMARY KEY NOT NULL,
	`start_month` text NOT NULL,
	`end_month` text,
	`kind` text NOT NULL,
	`category` text NOT NULL,
	`label` text,
	`amount` integer NOT NULL,
	`amount_type` text NOT NULL,
	`taxable` integer NOT NULL,
	`is_daily_rate` integer NOT NULL,
	`has_meal_exemption` integer NOT NULL,
	`day_count` integer,
	CONSTRAINT "recurring_items_start_month" CHECK(start_month || '-01' is date(start_month || '-01')),
	CONSTRAINT "recurring_items_end_month" CHECK(end_month || '-01' is date(end_month || '-01')),
	CONSTRAINT "recurring_items_month_order" CHECK(start_month <= end_month),
	CONSTRAINT "recurring_items_category" CHECK((kind = 'earning' and category in ('meal', 'transport', 'premium', 'bonus', 'other')) or (kind = 'deduction' and category in ('advance', 'garnishment', 'pension', 'unionDues', 'other'))),
	CONSTRAINT "recurring_items_amount" CHECK(amount between 0 and 1000000000),
	CONSTRAINT "recurring_items_amount_type" CHECK(amount_type in ('gross', 'net')),
	CONSTRAINT "recurring_items_day_count" CHECK(day_count between 0 and 31)
);
--> statement-breakpoint
CREATE TABLE `salary_changes` (
	`effective_month` text PRIMARY KEY NOT NULL,
	`salary_type` text NOT NULL,
	`monthly_amount` integer NOT NULL,
	CONSTRAINT "salary_changes_effective_month" CHECK(effective_month || '-01' is date(effective_month || '-01')),
	CONSTRAINT "salary_changes_salary_type" CHECK(salary_type in ('gross', 'net')),
	CONSTRAINT "salary_changes_monthly_amount" CHECK(monthly_amount between 0 and 1000000000)
);
