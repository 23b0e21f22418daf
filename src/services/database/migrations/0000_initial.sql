CREATE TABLE `agent_settings` (
	`project_id` text PRIMARY KEY NOT NULL,
	`port` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`marks` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `build_options` (
	`project_id` text PRIMARY KEY NOT NULL,
	`options` text NOT NULL,
	`linked_key_id` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `builds` (
	`number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`status` text NOT NULL,
	`mode` text NOT NULL,
	`format` text NOT NULL,
	`flavor` text,
	`entry_file` text NOT NULL,
	`dart_defines` text NOT NULL,
	`heap_mb` integer,
	`signing_key_id` text,
	`key_alias` text,
	`key_sha256` text,
	`version_name` text,
	`version_code` integer,
	`gradle_version_override` text,
	`git` text,
	`stages` text,
	`failure` text,
	`output_path` text,
	`size_bytes` integer,
	`size_breakdown` text,
	`log_path` text NOT NULL,
	`log_summary` text,
	`started_at` integer NOT NULL,
	`finished_at` integer,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `builds_id_unique` ON `builds` (`id`);--> statement-breakpoint
CREATE INDEX `builds_project_index` ON `builds` (`project_id`,`number`);--> statement-breakpoint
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
CREATE TABLE `cached_packages` (
	`cache_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dependency_backups` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`manifest_copy` text NOT NULL,
	`lock_copy` text,
	`changed_manifest` text NOT NULL,
	`version_changes` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dependency_backups_project_id` ON `dependency_backups` (`project_id`);--> statement-breakpoint
CREATE TABLE `open_files` (
	`project_id` text NOT NULL,
	`path` text NOT NULL,
	`tab_index` integer NOT NULL,
	`is_active` integer NOT NULL,
	`cursor_line` integer NOT NULL,
	`draft_text` text,
	`draft_base_text` text,
	PRIMARY KEY(`project_id`, `path`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `git_repositories` (
	`project_id` text PRIMARY KEY NOT NULL,
	`is_clone` integer DEFAULT false NOT NULL,
	`credential_id` text,
	`commit_message_draft` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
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
	`password_ref` text NOT NULL,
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
--> statement-breakpoint
CREATE TABLE `sketches` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`nodes` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
