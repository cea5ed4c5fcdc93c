-- What the development tools keep in the local database. No migration knows of it.
create schema if not exists dev;
create sequence if not exists dev.numbers;
create table if not exists dev.deployed (migrations text[], functions text);
create table if not exists dev.mail (id serial, "to" text, subject text, text text, html text);
create table if not exists dev.refused_addresses (address text);
create table if not exists dev.demo_steps (name text primary key, at timestamptz);
