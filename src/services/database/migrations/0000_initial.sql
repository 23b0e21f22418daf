CREATE TABLE `git_credentials` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`host` text NOT NULL,
	`secret_ref` text NOT NULL,
	`username` text,
	`name` text,
	`public_key` text,
	`fingerprint` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`org_id` text,
	`template` text,
	`app_subdirectory` text NOT NULL,
	`is_trusted` integer NOT NULL,
	`signing_key_id` text,
	`created_at` integer NOT NULL,
	`last_opened_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_name_unique` ON `projects` (`name`);--> statement-breakpoint
CREATE TABLE `signing_keys` (
	`id` text PRIMARY KEY NOT NULL,
	`alias` text NOT NULL,
	`store_type` text NOT NULL,
	`cert_cn` text NOT NULL,
	`sha256` text NOT NULL,
	`sha1` text NOT NULL,
	`algorithm` text NOT NULL,
	`valid_from` integer NOT NULL,
	`valid_until` integer NOT NULL,
	`origin` text NOT NULL,
	`created_at` integer NOT NULL,
	`exported_at` integer,
	`is_complete` integer NOT NULL
);
